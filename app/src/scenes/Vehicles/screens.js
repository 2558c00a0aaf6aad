import { Truck } from 'lucide-react-native';
import { APPROVERS } from '../../../../rules/basics/roles.js';
import { BookingForm } from './BookingForm';
import { DocumentForm } from './DocumentForm';
import { MaintenanceForm } from './MaintenanceForm';
import { Vehicle } from './Vehicle';
import { VehicleForm } from './VehicleForm';
import { Vehicles } from './Vehicles';

export default {
  Vehicles: { component: Vehicles, menu: { label: 'Vehicles', Icon: Truck, who: APPROVERS } },
  Vehicle: { component: Vehicle },
  VehicleForm: { component: VehicleForm },
  BookingForm: { component: BookingForm },
  DocumentForm: { component: DocumentForm },
  MaintenanceForm: { component: MaintenanceForm },
};
